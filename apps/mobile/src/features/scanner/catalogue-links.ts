export const CATALOGUE_URL = 'https://openfoodfacts.org';
export const CATALOGUE_LICENCE_URL = 'https://opendatacommons.org/licenses/odbl/1-0/';
