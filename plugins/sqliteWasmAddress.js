import address from '../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm';

// An export's addresses start from the page, but a worker's start from _expo/static/js/web/.
export default address.replace(/^\.\//, '../../../../');
