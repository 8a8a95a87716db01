import { createText } from '@shopify/restyle';
import { createContext, useContext, type ComponentProps, type ReactNode } from 'react';
import { TEXT_GROWTH, type Look } from '@/theme';

const ThemedText = createText<Look>();

/** How far the labels inside follow the system's text size. */
export const TextGrowth = createContext<number>(TEXT_GROWTH.body);

export function Label(props: ComponentProps<typeof ThemedText>): ReactNode {
    return <ThemedText maxFontSizeMultiplier={useContext(TextGrowth)} {...props} />;
}
