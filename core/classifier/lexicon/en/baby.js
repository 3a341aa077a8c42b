export const BABY = {
  category: 'baby',
  heads: `
    aptamil, bib, binky, bottle brush, bottle nipples, breast milk bags, breast pads,
    breast pump, breastmilk, burp cloths, changing mat, changing pads, chitulim, diaper, diapers,
    dummy, enfamil, feeding bottle, follow on milk, food pouches, formula, fruit pouches,
    gripe water, magvonim, motzetz, muslins, nappies, nappy, nipple cream, nipples, no tears,
    nursing pads, onesie, paci, pacifier, pull ups, pullups, puree pouches, rash cream,
    sippy cup, soother, swim pants, tear free, teats, teether, teething, teething gel,
    teething ring, titulim, training pants, water wipes`,
  generics: 'baby, wipes',
  brands: 'avent, babynatural, desitin, johnsons, mam, mustela, sudocrem',
  compounds: {
    baby: `
      bath, biscuits, bottle, cereal, cookies, cream, food, milk, oil, porridge, powder, puree,
      rice, snacks, spoons, wipes, yogurt`,
  },
};
