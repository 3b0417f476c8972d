export { HouseholdDetailsScreen as default } from '../../src/features/household/household-details-screen';
