export type {
  CategoryResponse as Category,
  HouseholdResponse as Household,
  ItemResponse as Item,
  ProfileResponse as Profile,
  ShoppingEntryResponse as ShoppingEntry,
} from './generated-types';
export type * from './generated-types';
