export { ProRows } from './components/ProRows';
export { ensureAllowed } from './components/UpgradeSheet';
export { isAllowed, recheckPro, useAllows } from './stores/entitlement';
export { FREE_PDF_PAGES, type Need } from './utils/rules';
