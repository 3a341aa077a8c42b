import { BABY } from './baby.js';
import { BAKERY } from './bakery.js';
import { CLEANING } from './cleaning.js';
import { COMMON } from './common.js';
import { DAIRY_EGGS } from './dairyEggs.js';
import { DRINKS } from './drinks.js';
import { DRY_GOODS } from './dryGoods.js';
import { FROZEN } from './frozen.js';
import { MEAT_FISH } from './meatFish.js';
import { OTHER } from './other.js';
import { PERSONAL_CARE } from './personalCare.js';
import { PRODUCE } from './produce.js';
import { SNACKS } from './snacks.js';

export const HEBREW_SECTIONS = [
  PRODUCE,
  DAIRY_EGGS,
  MEAT_FISH,
  BAKERY,
  DRY_GOODS,
  FROZEN,
  DRINKS,
  SNACKS,
  CLEANING,
  PERSONAL_CARE,
  BABY,
  OTHER,
  COMMON,
];
