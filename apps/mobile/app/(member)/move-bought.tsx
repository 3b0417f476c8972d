export { MoveBoughtScreen as default } from '../../src/features/shopping/move-bought/move-bought-screen';
