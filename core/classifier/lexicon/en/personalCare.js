export const PERSONAL_CARE = {
  category: 'personal_care',
  heads: `
    acetone, adult diapers, aftershave, aftersun, aloe vera, antacid, antihistamine,
    antiperspirant, antiseptic, aspirin, balm, band aid, bandage, bandaid, bath bomb, bath salts,
    blades, blush, bobby pins, bubble bath, bug spray, calcium, chapstick, cleanser, clippers,
    collagen, cologne, comb, concealer, conditioner, condoms, contact lenses, contact solution,
    deo, deodorant, edp, edt, eyeliner, eyeshadow, fish oil, floss, folic acid, foundation,
    gauze, hairbrush, hairspray, ibuprofen, laxative, lens solution, lip gloss, lipstick, loofah,
    lotion, lozenges, lube, magnesium, make up, makeup, makeup remover, mascara, medication,
    medicine, meds, melatonin, menstrual cup, micellar water, moisturiser, moisturizer,
    mosquito spray, mouthwash, multivitamin, nail file, nail polish, nail polish remover,
    ointment, omega, pads, pain killers, painkillers, panty liners, pantyliners, paracetamol,
    perfume, petroleum jelly, pills, plasters, pregnancy test, probiotics, protein powder,
    q tips, qtips, razor, repellent, rubbing alcohol, saline, sanitary napkins, sanitary towels,
    sanitiser, sanitizer, serum, shampoo, soap, sunblock, suncream, sunscreen, supplement, swabs,
    talc, talcum powder, tampons, thermometer, toner, tooth paste, toothbrush, toothpaste,
    tweezers, vitamin, zinc`,
  generics: 'brush, drops, foam, gel, mask, scrub, spray, tablets, wash, wax',
  brands: `
    acamol, advil, always, axe, carefree, careline, cerave, colgate, crest, dove, durex, garnier,
    gillette, head and shoulders, head shoulders, kotex, labello, listerine, loreal, maybelline,
    neutrogena, nivea, nurofen, old spice, optalgin, oral b, pantene, pinuk, rexona, sensodyne,
    speed stick, strepsils, tampax, tums, tylenol, vaseline, veet, venus`,
  hints: `
    bath, body, dental, face, facial, hair, lip, men, nail, palmolive, shaving, shower, skin,
    spf, women`,
  compounds: {
    cotton: 'balls, buds, pads, rounds, wool',
    'cough, eye, nose, nasal, ear, throat': 'drops, spray, syrup',
    hair: 'bands, brush, clips, color, colour, dye, ties, wax',
    'hand, face, body, foot, eye, shaving, shave, sun, night, day, hair, skin, shower, facial, mouth, moisturizing, bath, lip, massage': `
      butter, cream, foam, gel, mask, milk, mousse, oil, scrub, spray, wash, wipes`,
    'makeup, make up, makeup remover, intimate, feminine': 'wipes',
  },
};
