export { HouseholdScreen as default } from '../../../src/features/household/household-screen';
