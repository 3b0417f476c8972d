import bakery from './data/bakery.json';
import canned from './data/canned.json';
import dairy from './data/dairy.json';
import drinks from './data/drinks.json';
import dryGoods from './data/dry-goods.json';
import fish from './data/fish.json';
import frozen from './data/frozen.json';
import meat from './data/meat.json';
import other from './data/other.json';
import produce from './data/produce.json';
import type { Food } from './food';

const DATA_FILES = [dairy, meat, fish, produce, bakery, frozen, canned, dryGoods, drinks, other];

/**
 * Every food of the dictionary. Shelf lives follow the USDA's FoodKeeper (public domain) where it
 * lists the food, and a similar food's otherwise. A test validates the files, so start-up need not.
 */
export const FOODS = DATA_FILES.flat() as readonly Food[];
