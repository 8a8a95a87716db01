import { createText } from '@shopify/restyle';
import type { Look } from '@/theme';

export const Label = createText<Look>();
