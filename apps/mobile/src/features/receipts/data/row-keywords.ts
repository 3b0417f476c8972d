/** Phrases that mark a row as something other than a purchase. An earlier group takes precedence. */
export const ROW_KEYWORDS = {
  void: [
    'cancel', 'canceled', 'cancelled', 'correction', 'error correct', 'item correct', 'refund',
    'refunded', 'removed', 'returned', 'reversal', 'void', 'voided', 'voiding',
  ],
  discount: [
    'bogo', 'bogof', 'bonus buy', 'card sav', 'cardsav', 'cartwheel', 'cc price', 'club',
    'clubcard price', 'colleague', 'coupon', 'coupons', 'cpn', 'deal', 'disc', 'discount',
    'discounts', 'dsc', 'ecoupon', 'employee', 'instant savings', 'lidl plus', 'linksave',
    'loyalty', 'manufacturer', 'markdown', 'meal deal', 'member price', 'mfg', 'mfr', 'mix match',
    'multi buy', 'multi save', 'multibuy', 'multisave', 'nectar price', 'offer', 'offers',
    'price cut', 'price drop', 'price match', 'price override', 'price reduction', 'prime extra',
    'prime member', 'promo', 'promotion', 'promotional', 'promotions', 'rebate', 'redcard',
    'reduction', 'reward', 'rewards', 'save', 'saved', 'saving', 'savings', 'specials', 'staff',
    'svgs', 'tpd', 'voucher', 'you save',
  ],
  subtotal: [
    'merchandise total', 'net sales', 'sub total', 'sub ttl', 'subtot', 'subtotal', 'subttl',
  ],
  total: [
    'american express', 'amex', 'amount due', 'amount payable', 'amt due', 'apple pay', 'bal',
    'bal due', 'balance', 'card sale', 'cash', 'change', 'contactless', 'credit', 'credit card',
    'debit', 'discover', 'due', 'ebt', 'eft', 'eftpos', 'google pay', 'interac', 'maestro',
    'master card', 'mastercard', 'mcard', 'paid', 'payment', 'payments', 'rounding', 'tend',
    'tender', 'tendered', 'to pay', 'total', 'totals', 'totl', 'ttl', 'visa',
  ],
  priceDetail: [
    'gross', 'list price', 'lmt', 'manual weight', 'net wt', 'normal price', 'orig price',
    'original price', 'price', 'qty', 'quantity', 'reg price', 'regprice', 'regular price',
    'regularly', 'retail price', 'sale price', 'tare', 'unit price', 'was', 'you pay',
  ],
  notice: [
    'abn', 'account', 'acct', 'activated', 'activation', 'age check', 'amount', 'approval',
    'approved', 'auth', 'bag credit', 'bag refund', 'bob count', 'bottom of basket', 'card number',
    'cashier', 'charity', 'checkout', 'clubcard', 'co uk', 'com', 'crv', 'customer', 'dep', 'depos',
    'deposit', 'description', 'donation', 'earned', 'eco fee', 'ecology', 'env fee', 'enviro',
    'fax', 'fee', 'feedback', 'flybuys', 'fri', 'friday', 'gratuity', 'gst', 'hours', 'hst', 'http',
    'https', 'invoice', 'item', 'item count', 'items', 'levy', 'manager', 'member', 'membership',
    'merchant', 'mgr', 'mon', 'monday', 'open', 'opening', 'operator', 'optimum', 'phone', 'plu',
    'points', 'pst', 'pts', 'qst', 'qualifying', 'receipt', 'recycle fee', 'recycling fee',
    'redemp', 'redemption', 'ref', 'reference', 'register', 'round up', 'sat', 'saturday',
    'served by', 'sold', 'spend', 'store hours', 'sunday', 'surcharge', 'survey', 'tax', 'taxable',
    'taxes', 'tel', 'telephone', 'terminal', 'thank', 'thanks', 'think', 'thu', 'thursday', 'till',
    'tps', 'trans', 'transaction', 'tue', 'tuesday', 'tvq', 'vat', 'verification', 'verified',
    'wed', 'wednesday', 'welcome', 'www',
  ],
};

/** Department headings, by the seed key that they suggest for the rows below them. */
export const DEPARTMENT_HEADINGS = {
  dairy: [
    'dairy', 'dairy eggs', 'dairy products',
  ],
  meat: [
    'butcher', 'butchery', 'fresh meat', 'meat', 'meat poultry', 'meats', 'packaged meat',
    'poultry',
  ],
  fish: [
    'fish counter', 'fishmonger', 'seafood',
  ],
  produce: [
    'fresh produce', 'fruit veg', 'fruit vegetables', 'fruits vegetables', 'greengrocery',
    'produce',
  ],
  bakery: [
    'bake shop', 'baked goods', 'bakery', 'bakery commercial', 'bakery instore', 'bakeshop',
    'commercial bakery', 'in store bakery',
  ],
  frozen: [
    'freezer', 'frozen', 'frozen food', 'frozen foods',
  ],
  dry_goods: [
    'bulk', 'bulk foods', 'confectionery', 'snacks',
  ],
  drinks: [
    'alcohol', 'beer wine', 'beers wines spirits', 'beverage', 'beverages', 'drinks', 'liquor',
    'off licence', 'wine spirits',
  ],
  mixed: [
    'ambient', 'chilled', 'cupboard', 'deli', 'delicatessen', 'food', 'foods', 'fridge', 'groc',
    'groceries', 'grocery', 'home meal replacement', 'meat fish', 'meat seafood', 'misc',
    'miscellaneous', 'natural foods', 'other', 'pantry', 'prepared foods', 'refrig frozen',
    'refrigerated', 'service deli', 'specialty',
  ],
  nonFood: [
    'apparel', 'automotive', 'beauty', 'body care', 'cleaning', 'cleaning supplies', 'closet',
    'clothing', 'cosmetics', 'electronics', 'entertainment', 'floral', 'garden', 'gen merchandise',
    'general merchandise', 'groc nonedible', 'haba', 'hardware', 'hba', 'hbc', 'health',
    'health beauty', 'health wellness', 'home', 'home goods', 'household', 'housewares', 'kitchen',
    'laundry', 'non food', 'non foods', 'nonedible', 'office', 'personal care', 'pet', 'pet care',
    'pet supplies', 'pets', 'pharmacy', 'seasonal', 'sporting goods', 'stationery', 'toiletries',
    'toys', 'vitamins',
  ],
};

/** Words of a shop's name or address, which can also hold a food word ("Orchard Lane"). */
export const ADDRESS_WORDS = [
  'ave', 'avenue', 'blvd', 'boulevard', 'center', 'centre', 'drive', 'grocers', 'highway', 'hwy',
  'inc', 'lane', 'llc', 'ltd', 'mall', 'market', 'markets', 'parkway', 'pkwy', 'plaza', 'plc',
  'pty', 'rd', 'road', 'square', 'store', 'stores', 'street', 'suite', 'supermarket',
  'supermarkets', 'superstore', 'wholesale',
];
