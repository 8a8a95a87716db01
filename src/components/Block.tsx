import { createBox, type BoxProps } from '@shopify/restyle';
import type { Look } from '@/theme';

export type BlockStyle = BoxProps<Look>;

export const Block = createBox<Look>();
