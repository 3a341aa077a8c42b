export const MEAT_FISH = {
  category: 'meat_fish',
  heads: `
    asado, bacon, bangers, barramundi, bass, beef cubes, beefburger, bologna, branzino,
    bratwurst, bream, breast, brisket, calamari, carp, catfish, caviar, chicken bones,
    chicken legs, chicken quarters, chops, chorizo, clams, cod, cold cuts, cold meat,
    corned beef, crab, cutlet, deli, denis, drumstick, entrecote, filet, fillet, flank, flounder,
    frankfurter, fresh tuna, gammon, giblets, gizzards, goulash, gravlax, ground meat, haddock,
    hake, halibut, ham, hamburgers, herring, hot dog, hotdog, kabab, kabanos, kebab, kidneys,
    kielbasa, kippers, leg of lamb, liver, lobster, loin, lox, lunch meat, luncheon meat,
    lunchmeat, mackerel, marrow bones, meat, meatballs, merguez, mince, minced, monkfish,
    mortadella, mullet, mussels, naknik, naknikiyot, necks, octopus, osso buco, ossobuco, oxtail,
    oysters, pancetta, pargiot, pargit, pastrama, pastrami, pate, pepperoni, perch, plaice,
    pollock, pork belly, poultry, prawns, prosciutto, quail, rashers, rib eye, ribeye, ribs, roe,
    rump, salami, salmon, sashimi, sausage, scallops, sea bream, seabass, seafood, shank,
    shawarma, shnitzel, shrimp, silverside, sirloin, snapper, sole, soup bones, squid, stake,
    steak, stew meat, striploin, swordfish, t bone, tenderloin, thigh, tilapia, tongue, trout,
    tuna steak, turkey neck, venison, whitefish, wiener, wings`,
  foods: `
    beef, chicken, duck, fish, goose, lamb, mutton, pork, turkey, veal`,
  generics: `
    bones, burger, chuck, hamburger, legs, patty, roast, schnitzel, sushi`,
  hints: 'boneless, lean, skinless, smoked',
};
