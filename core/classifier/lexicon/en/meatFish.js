export const MEAT_FISH = {
  category: 'meat_fish',
  heads: `
    asado, bacon, bass, bologna, bratwurst, bream, breast, brisket, calamari, carp, caviar,
    chops, chorizo, clams, cod, cold cuts, crab, cutlet, deli, denis, drumstick, entrecote,
    filet, fillet, frankfurter, fresh tuna, giblets, gizzards, gravlax, haddock, hake, halibut,
    ham, herring, hot dog, hotdog, kabanos, kebab, kippers, liver, lobster, lox, mackerel,
    marrow bones, meat, meatballs, merguez, mince, minced, mortadella, mullet, mussels, oxtail,
    oysters, pargiot, pargit, pastrami, pepperoni, poultry, prawns, prosciutto, rib eye, ribeye,
    ribs, salami, salmon, sausage, scallops, seabass, seafood, shank, shawarma, shrimp, sirloin,
    snapper, sole, soup bones, squid, steak, tenderloin, thigh, tilapia, trout, tuna steak,
    wiener, wings`,
  foods: `
    beef, chicken, duck, fish, goose, lamb, mutton, pork, turkey, veal`,
  generics: `
    bones, burger, chuck, hamburger, legs, patty, roast, schnitzel, sushi`,
  hints: 'boneless, lean, skinless, smoked',
};
