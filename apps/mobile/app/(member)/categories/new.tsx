export { CategoryScreen as default } from '../../../src/features/reminders/categories/category-screen';
