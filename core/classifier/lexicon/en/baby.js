export const BABY = {
  category: 'baby',
  heads: `
    bib, breast pads, breast pump, changing mat, changing pads, diapers, dummy, formula, nappies,
    nipples, nursing pads, pacifier, pull ups, rash cream, sippy cup, soother, teats, teether,
    training pants`,
  generics: 'baby, wipes',
  brands: 'avent, desitin, johnsons, mam, mustela, sudocrem',
  compounds: {
    baby: `
      bath, biscuits, bottle, cereal, cookies, cream, food, milk, oil, porridge, powder, puree,
      rice, snacks, spoons, wipes, yogurt`,
  },
};
