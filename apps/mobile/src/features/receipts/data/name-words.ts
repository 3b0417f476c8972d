/** Supermarkets' own labels, which are dropped from the start of a name. */
export const OWN_LABELS = [
  'aldi', 'asda', 'co op', 'coles', 'compliments', 'coop', 'countdown', 'd l', 'duchy', 'dunnes',
  'ess', 'essential', 'essentials', 'gg', 'good gather', 'great value', 'gv', 'hcf', 'heb',
  'homebrand', 'hy vee', 'hyv', 'irresistibles', 'js', 'kirkland', 'kirkland signature', 'kro',
  'kroger', 'ks', 'lidl', 'luc', 'lucerne', 'macro', 'market pantry', 'meijer', 'members mark',
  'mjr', 'mm', 'morrisons', 'mp', 'nn', 'no name', 'o organics', 'pams', 'pbx', 'pc', 'pcbm',
  'presidents choice', 'private selection', 'prsl', 'psst', 'pub', 'publix', 'sainsburys',
  'selection', 'shoprite', 'sig', 'signature select', 'simple truth', 'srbb', 'ssttd', 'sto',
  'supervalu', 'sv', 'taste the difference', 'tesco', 'tj', 'tjs', 'trader joes', 'ttd', 'waitrose',
  'wegmans', 'wfm', 'winco', 'woolworths', 'wr', 'ww',
];

/** Grades, sizes, units and tax flags, which are dropped from a name unless they change the food. */
export const DESCRIPTOR_WORDS = [
  'assorted', 'australian', 'basics', 'bnch', 'boneless', 'british', 'btl', 'bulk', 'bunch',
  'canadian', 'choice', 'classic', 'count', 'crown', 'crowns', 'ct', 'dozen', 'ea', 'eac', 'each',
  'everyday', 'fairtrade', 'family', 'finest', 'fl', 'floz', 'fresh', 'gal', 'gallon', 'gpmrj',
  'grade', 'gram', 'grams', 'hmrj', 'irish', 'jumbo', 'kg', 'large', 'lb', 'lbs', 'litre', 'litres',
  'loose', 'ltr', 'medium', 'ml', 'mrj', 'multipack', 'natural', 'organic', 'original', 'oz',
  'pack', 'per', 'perkg', 'pint', 'pints', 'pk', 'pkg', 'pkt', 'plain', 'plu', 'premium', 'prepack',
  'pt', 'punnet', 'qt', 'regular', 'rq', 'sale', 'salted', 'select', 'sharp', 'skinless', 'small',
  'traditional', 'tray', 'tub', 'twin', 'twinpk', 'unsalted', 'upc', 'usda', 'value', 'variety',
  'wt',
];

/** Complete words that name no food, so that they are never expanded into one. */
export const GENERAL_WORDS = [
  'after', 'aged', 'all', 'american', 'and', 'asian', 'atlantic', 'baby', 'back', 'bag', 'bags',
  'baked', 'ball', 'balls', 'bar', 'bars', 'battered', 'best', 'big', 'bite', 'bites', 'bits',
  'black', 'blend', 'block', 'blue', 'bone', 'bottle', 'bottom', 'bowl', 'box', 'breaded', 'brown',
  'can', 'canned', 'cans', 'card', 'carton', 'case', 'chewy', 'chinese', 'chopped', 'chunks',
  'chunky', 'city', 'club', 'cold', 'cooked', 'cool', 'country', 'creamy', 'crisp', 'crispy',
  'crunch', 'crunchy', 'crushed', 'cup', 'cups', 'cured', 'cut', 'cuts', 'dark', 'day', 'deli',
  'deluxe', 'diced', 'diet', 'dinner', 'dip', 'double', 'dream', 'dried', 'dry', 'dutch', 'easy',
  'english', 'extra', 'farm', 'farms', 'fashioned', 'fat', 'field', 'filled', 'fine', 'five',
  'flavour', 'flavoured', 'food', 'foods', 'for', 'four', 'free', 'french', 'fried', 'from',
  'frosted', 'frozen', 'full', 'fun', 'garden', 'giant', 'gift', 'glazed', 'gold', 'golden', 'good',
  'grated', 'great', 'greek', 'green', 'grilled', 'ground', 'half', 'halves', 'hard', 'harvest',
  'head', 'heart', 'hearts', 'heavy', 'high', 'home', 'homestyle', 'hot', 'house', 'iced', 'indian',
  'instant', 'island', 'italian', 'jar', 'just', 'kids', 'king', 'kit', 'kitchen', 'leaf', 'lean',
  'leaves', 'life', 'light', 'little', 'long', 'love', 'low', 'lunch', 'malted', 'marinated',
  'market', 'mashed', 'mature', 'max', 'meal', 'mega', 'mens', 'mexican', 'middle', 'mild',
  'minced', 'mini', 'mix', 'mixed', 'morning', 'mountain', 'multi', 'nature', 'natures', 'new',
  'night', 'not', 'ocean', 'off', 'old', 'one', 'own', 'pacific', 'party', 'peeled', 'piece',
  'pieces', 'pink', 'pitted', 'plus', 'pouch', 'pro', 'pump', 'pure', 'purple', 'purpose',
  'quarters', 'quick', 'range', 'raw', 'ready', 'real', 'red', 'rich', 'ring', 'rings', 'ripe',
  'roasted', 'root', 'round', 'salty', 'scottish', 'sea', 'seasoned', 'seeded', 'seedless', 'semi',
  'shell', 'shells', 'short', 'shredded', 'side', 'silver', 'simply', 'single', 'six', 'skin',
  'sliced', 'slices', 'smoked', 'smooth', 'snack', 'snacks', 'soft', 'solid', 'sour', 'spanish',
  'special', 'spicy', 'spring', 'square', 'star', 'steamed', 'stem', 'stick', 'sticks', 'strip',
  'strips', 'stuffed', 'style', 'summer', 'sun', 'super', 'sweet', 'sweetened', 'swiss', 'tabs',
  'tasty', 'ten', 'thai', 'the', 'thick', 'thin', 'thins', 'three', 'time', 'tin', 'tinned',
  'toasted', 'top', 'treat', 'treats', 'triple', 'two', 'ultra', 'unsweetened', 'valley', 'village',
  'vine', 'vintage', 'virgin', 'warm', 'way', 'wedge', 'well', 'wet', 'whipped', 'white', 'whole',
  'wild', 'winter', 'with', 'without', 'womens', 'yellow', 'zero',
];
