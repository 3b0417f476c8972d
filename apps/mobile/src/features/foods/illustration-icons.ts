import avocado from '@iconify-icons/fluent-emoji-flat/avocado';
import babyBottle from '@iconify-icons/fluent-emoji-flat/baby-bottle';
import bacon from '@iconify-icons/fluent-emoji-flat/bacon';
import bagel from '@iconify-icons/fluent-emoji-flat/bagel';
import baguetteBread from '@iconify-icons/fluent-emoji-flat/baguette-bread';
import banana from '@iconify-icons/fluent-emoji-flat/banana';
import beans from '@iconify-icons/fluent-emoji-flat/beans';
import beerMug from '@iconify-icons/fluent-emoji-flat/beer-mug';
import bellPepper from '@iconify-icons/fluent-emoji-flat/bell-pepper';
import bentoBox from '@iconify-icons/fluent-emoji-flat/bento-box';
import beverageBox from '@iconify-icons/fluent-emoji-flat/beverage-box';
import birthdayCake from '@iconify-icons/fluent-emoji-flat/birthday-cake';
import blueberries from '@iconify-icons/fluent-emoji-flat/blueberries';
import bottleWithPoppingCork from '@iconify-icons/fluent-emoji-flat/bottle-with-popping-cork';
import bowlWithSpoon from '@iconify-icons/fluent-emoji-flat/bowl-with-spoon';
import bread from '@iconify-icons/fluent-emoji-flat/bread';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import burrito from '@iconify-icons/fluent-emoji-flat/burrito';
import butter from '@iconify-icons/fluent-emoji-flat/butter';
import candy from '@iconify-icons/fluent-emoji-flat/candy';
import cannedFood from '@iconify-icons/fluent-emoji-flat/canned-food';
import carrot from '@iconify-icons/fluent-emoji-flat/carrot';
import cheeseWedge from '@iconify-icons/fluent-emoji-flat/cheese-wedge';
import cherries from '@iconify-icons/fluent-emoji-flat/cherries';
import chestnut from '@iconify-icons/fluent-emoji-flat/chestnut';
import chocolateBar from '@iconify-icons/fluent-emoji-flat/chocolate-bar';
import coconut from '@iconify-icons/fluent-emoji-flat/coconut';
import cookedRice from '@iconify-icons/fluent-emoji-flat/cooked-rice';
import cookie from '@iconify-icons/fluent-emoji-flat/cookie';
import cooking from '@iconify-icons/fluent-emoji-flat/cooking';
import crab from '@iconify-icons/fluent-emoji-flat/crab';
import croissant from '@iconify-icons/fluent-emoji-flat/croissant';
import cucumber from '@iconify-icons/fluent-emoji-flat/cucumber';
import cupWithStraw from '@iconify-icons/fluent-emoji-flat/cup-with-straw';
import cupcake from '@iconify-icons/fluent-emoji-flat/cupcake';
import curryRice from '@iconify-icons/fluent-emoji-flat/curry-rice';
import custard from '@iconify-icons/fluent-emoji-flat/custard';
import cutOfMeat from '@iconify-icons/fluent-emoji-flat/cut-of-meat';
import doughnut from '@iconify-icons/fluent-emoji-flat/doughnut';
import droplet from '@iconify-icons/fluent-emoji-flat/droplet';
import dumpling from '@iconify-icons/fluent-emoji-flat/dumpling';
import earOfCorn from '@iconify-icons/fluent-emoji-flat/ear-of-corn';
import egg from '@iconify-icons/fluent-emoji-flat/egg';
import eggplant from '@iconify-icons/fluent-emoji-flat/eggplant';
import falafel from '@iconify-icons/fluent-emoji-flat/falafel';
import fish from '@iconify-icons/fluent-emoji-flat/fish';
import flatbread from '@iconify-icons/fluent-emoji-flat/flatbread';
import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';
import frenchFries from '@iconify-icons/fluent-emoji-flat/french-fries';
import friedShrimp from '@iconify-icons/fluent-emoji-flat/fried-shrimp';
import garlic from '@iconify-icons/fluent-emoji-flat/garlic';
import glassOfMilk from '@iconify-icons/fluent-emoji-flat/glass-of-milk';
import grapes from '@iconify-icons/fluent-emoji-flat/grapes';
import greenApple from '@iconify-icons/fluent-emoji-flat/green-apple';
import greenSalad from '@iconify-icons/fluent-emoji-flat/green-salad';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import herb from '@iconify-icons/fluent-emoji-flat/herb';
import honeyPot from '@iconify-icons/fluent-emoji-flat/honey-pot';
import hotBeverage from '@iconify-icons/fluent-emoji-flat/hot-beverage';
import hotDog from '@iconify-icons/fluent-emoji-flat/hot-dog';
import hotPepper from '@iconify-icons/fluent-emoji-flat/hot-pepper';
import ice from '@iconify-icons/fluent-emoji-flat/ice';
import iceCream from '@iconify-icons/fluent-emoji-flat/ice-cream';
import jar from '@iconify-icons/fluent-emoji-flat/jar';
import kiwiFruit from '@iconify-icons/fluent-emoji-flat/kiwi-fruit';
import leafyGreen from '@iconify-icons/fluent-emoji-flat/leafy-green';
import lemon from '@iconify-icons/fluent-emoji-flat/lemon';
import lobster from '@iconify-icons/fluent-emoji-flat/lobster';
import mango from '@iconify-icons/fluent-emoji-flat/mango';
import meatOnBone from '@iconify-icons/fluent-emoji-flat/meat-on-bone';
import melon from '@iconify-icons/fluent-emoji-flat/melon';
import mushroom from '@iconify-icons/fluent-emoji-flat/mushroom';
import olive from '@iconify-icons/fluent-emoji-flat/olive';
import onion from '@iconify-icons/fluent-emoji-flat/onion';
import oyster from '@iconify-icons/fluent-emoji-flat/oyster';
import pancakes from '@iconify-icons/fluent-emoji-flat/pancakes';
import peach from '@iconify-icons/fluent-emoji-flat/peach';
import peanuts from '@iconify-icons/fluent-emoji-flat/peanuts';
import pear from '@iconify-icons/fluent-emoji-flat/pear';
import pie from '@iconify-icons/fluent-emoji-flat/pie';
import pineapple from '@iconify-icons/fluent-emoji-flat/pineapple';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import popcorn from '@iconify-icons/fluent-emoji-flat/popcorn';
import potOfFood from '@iconify-icons/fluent-emoji-flat/pot-of-food';
import potato from '@iconify-icons/fluent-emoji-flat/potato';
import poultryLeg from '@iconify-icons/fluent-emoji-flat/poultry-leg';
import pretzel from '@iconify-icons/fluent-emoji-flat/pretzel';
import redApple from '@iconify-icons/fluent-emoji-flat/red-apple';
import riceCracker from '@iconify-icons/fluent-emoji-flat/rice-cracker';
import roastedSweetPotato from '@iconify-icons/fluent-emoji-flat/roasted-sweet-potato';
import salt from '@iconify-icons/fluent-emoji-flat/salt';
import sandwich from '@iconify-icons/fluent-emoji-flat/sandwich';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import shallowPanOfFood from '@iconify-icons/fluent-emoji-flat/shallow-pan-of-food';
import sheafOfRice from '@iconify-icons/fluent-emoji-flat/sheaf-of-rice';
import shortcake from '@iconify-icons/fluent-emoji-flat/shortcake';
import shrimp from '@iconify-icons/fluent-emoji-flat/shrimp';
import snowflake from '@iconify-icons/fluent-emoji-flat/snowflake';
import softIceCream from '@iconify-icons/fluent-emoji-flat/soft-ice-cream';
import spaghetti from '@iconify-icons/fluent-emoji-flat/spaghetti';
import squid from '@iconify-icons/fluent-emoji-flat/squid';
import steamingBowl from '@iconify-icons/fluent-emoji-flat/steaming-bowl';
import strawberry from '@iconify-icons/fluent-emoji-flat/strawberry';
import stuffedFlatbread from '@iconify-icons/fluent-emoji-flat/stuffed-flatbread';
import sunflower from '@iconify-icons/fluent-emoji-flat/sunflower';
import sushi from '@iconify-icons/fluent-emoji-flat/sushi';
import taco from '@iconify-icons/fluent-emoji-flat/taco';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';
import tangerine from '@iconify-icons/fluent-emoji-flat/tangerine';
import teacupWithoutHandle from '@iconify-icons/fluent-emoji-flat/teacup-without-handle';
import tomato from '@iconify-icons/fluent-emoji-flat/tomato';
import tropicalDrink from '@iconify-icons/fluent-emoji-flat/tropical-drink';
import tumblerGlass from '@iconify-icons/fluent-emoji-flat/tumbler-glass';
import waffle from '@iconify-icons/fluent-emoji-flat/waffle';
import watermelon from '@iconify-icons/fluent-emoji-flat/watermelon';
import wineGlass from '@iconify-icons/fluent-emoji-flat/wine-glass';

/** Fluent Emoji Flat icons (MIT, Microsoft) by file name. One import each keeps the rest out of the bundle. */
export const ILLUSTRATION_ICONS = {
  avocado,
  'baby-bottle': babyBottle,
  bacon,
  bagel,
  'baguette-bread': baguetteBread,
  banana,
  beans,
  'beer-mug': beerMug,
  'bell-pepper': bellPepper,
  'bento-box': bentoBox,
  'beverage-box': beverageBox,
  'birthday-cake': birthdayCake,
  blueberries,
  'bottle-with-popping-cork': bottleWithPoppingCork,
  'bowl-with-spoon': bowlWithSpoon,
  bread,
  broccoli,
  burrito,
  butter,
  candy,
  'canned-food': cannedFood,
  carrot,
  'cheese-wedge': cheeseWedge,
  cherries,
  chestnut,
  'chocolate-bar': chocolateBar,
  coconut,
  'cooked-rice': cookedRice,
  cookie,
  cooking,
  crab,
  croissant,
  cucumber,
  'cup-with-straw': cupWithStraw,
  cupcake,
  'curry-rice': curryRice,
  custard,
  'cut-of-meat': cutOfMeat,
  doughnut,
  droplet,
  dumpling,
  'ear-of-corn': earOfCorn,
  egg,
  eggplant,
  falafel,
  fish,
  flatbread,
  'fork-and-knife-with-plate': forkAndKnifeWithPlate,
  'french-fries': frenchFries,
  'fried-shrimp': friedShrimp,
  garlic,
  'glass-of-milk': glassOfMilk,
  grapes,
  'green-apple': greenApple,
  'green-salad': greenSalad,
  hamburger,
  herb,
  'honey-pot': honeyPot,
  'hot-beverage': hotBeverage,
  'hot-dog': hotDog,
  'hot-pepper': hotPepper,
  ice,
  'ice-cream': iceCream,
  jar,
  'kiwi-fruit': kiwiFruit,
  'leafy-green': leafyGreen,
  lemon,
  lobster,
  mango,
  'meat-on-bone': meatOnBone,
  melon,
  mushroom,
  olive,
  onion,
  oyster,
  pancakes,
  peach,
  peanuts,
  pear,
  pie,
  pineapple,
  pizza,
  popcorn,
  'pot-of-food': potOfFood,
  potato,
  'poultry-leg': poultryLeg,
  pretzel,
  'red-apple': redApple,
  'rice-cracker': riceCracker,
  'roasted-sweet-potato': roastedSweetPotato,
  salt,
  sandwich,
  seedling,
  'shallow-pan-of-food': shallowPanOfFood,
  'sheaf-of-rice': sheafOfRice,
  shortcake,
  shrimp,
  snowflake,
  'soft-ice-cream': softIceCream,
  spaghetti,
  squid,
  'steaming-bowl': steamingBowl,
  strawberry,
  'stuffed-flatbread': stuffedFlatbread,
  sunflower,
  sushi,
  taco,
  'takeout-box': takeoutBox,
  tangerine,
  'teacup-without-handle': teacupWithoutHandle,
  tomato,
  'tropical-drink': tropicalDrink,
  'tumbler-glass': tumblerGlass,
  waffle,
  watermelon,
  'wine-glass': wineGlass,
};

export type IllustrationName = keyof typeof ILLUSTRATION_ICONS;
