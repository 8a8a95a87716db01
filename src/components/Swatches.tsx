import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useThemeName } from '@/theme';
import { PAGE_PALETTES, type ColourToken } from '@/theme/pagePalette';
import { Block } from './Block';
import { Tappable } from './Tappable';

interface SwatchesProps<Token> {
    tokens: readonly Token[];
    value: Token;
    onChange(token: Token): void;
}

/** A button for each ink or highlight, in the colour that it has on the theme's paper. */
export function Swatches<Token extends ColourToken>({
    tokens,
    value,
    onChange,
}: SwatchesProps<Token>): ReactNode {
    const { marks, tone } = PAGE_PALETTES[useThemeName()];
    return tokens.map((token) => (
        <Tappable
            key={token}
            label={t(`compose.colours.${token as ColourToken}`)}
            selected={token === value}
            alignItems="center"
            justifyContent="center"
            onPress={() => onChange(token)}
        >
            <Block
                borderRadius="pill"
                borderWidth={2}
                borderColor={token === value ? 'accent' : 'clear'}
            >
                <Block
                    width={22}
                    height={22}
                    borderRadius="pill"
                    style={{ margin: 3, backgroundColor: marks[tone][token] }}
                />
            </Block>
        </Tappable>
    ));
}
