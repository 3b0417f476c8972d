import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import House from 'lucide-react-native/icons/house';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import { CATALOGUE_LICENCE_URL, CATALOGUE_URL } from '../scanner/catalogue-links';

export const STORED_DATA = [
  {
    icon: User,
    title: 'About you',
    description:
      'Your name, email, time zone and reminder settings, which phones to notify and what we sent. Your password is kept in a form nobody can read.',
  },
  {
    icon: House,
    title: 'About your household',
    description: 'Its food, prices, shopping list and history. Only its members can see them.',
  },
  {
    icon: Camera,
    title: 'Photos',
    description:
      'Receipts and dates are read on your phone. A receipt photo is saved with the items you add from it.',
  },
  {
    icon: Smartphone,
    title: 'On this phone',
    description: 'A copy of your lists, so they work offline. Signing out removes it.',
  },
  {
    icon: Ban,
    title: 'No ads, no tracking',
    description: 'You can export your data or delete your account whenever you like.',
  },
];

export const CREDITS = [
  {
    title: 'Open Food Facts',
    description: 'Product names, brands and photos from its contributors. Photos are CC BY-SA 3.0.',
    url: CATALOGUE_URL,
  },
  {
    title: 'Open Database License',
    description: 'Open Food Facts data is available under it.',
    url: CATALOGUE_LICENCE_URL,
  },
  {
    title: 'USDA FoodKeeper',
    description: 'The storage times behind suggested dates. Public domain.',
    url: 'https://www.foodsafety.gov/keep-food-safe/foodkeeper-app',
  },
  {
    title: 'Fluent Emoji',
    description: 'Food pictures by Microsoft. MIT licence.',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  { title: 'Lucide', description: 'Icons. ISC licence.', url: 'https://lucide.dev' },
  {
    title: 'Pretendard',
    description: 'Typeface by Kil Hyung-jin. Open Font License.',
    url: 'https://github.com/orioncactus/pretendard',
  },
];
