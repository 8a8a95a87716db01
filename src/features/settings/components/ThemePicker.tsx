import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Block, Label, reportIfUnsaved, Tappable } from '@/components';
import { t } from '@/i18n';
import { TEXT_GROWTH } from '@/theme';
import { THEME_CHOICES } from '@/theme/activeTheme';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import type { ThemeName } from '@/theme/themeNames';
import { themeChoice } from '../stores/themeChoice';

/** Room for the longest name. */
const SAMPLE_WIDTH = 52;
const SAMPLE_LINES = [
    ['ink-dark', '100%'],
    ['ink-blue', '70%'],
    ['ink-red', '85%'],
] as const;

/** A scrap of a theme's paper, with lines of its inks. */
function PaperSample({ theme }: { theme: ThemeName }): ReactNode {
    const { paper, marks, tone } = PAGE_PALETTES[theme];
    return (
        <Block
            flex={1}
            justifyContent="center"
            gap="s"
            padding="s"
            style={{ backgroundColor: paper }}
        >
            {SAMPLE_LINES.map(([ink, width]) => (
                <Block
                    key={ink}
                    width={width}
                    height={3}
                    borderRadius="pill"
                    style={{ backgroundColor: marks[tone][ink] }}
                />
            ))}
        </Block>
    );
}

export function ThemePicker(): ReactNode {
    const chosen = themeChoice.useValue();
    const { fontScale } = useWindowDimensions();
    return (
        <Block flexDirection="row" flexWrap="wrap" gap="s" padding="sm">
            {THEME_CHOICES.map((choice) => (
                <Tappable
                    key={choice}
                    label={t(`settings.themes.${choice}`)}
                    selected={choice === chosen}
                    flexGrow={1}
                    flexBasis={SAMPLE_WIDTH * Math.min(fontScale, TEXT_GROWTH.bar)}
                    gap="xs"
                    onPress={() => reportIfUnsaved(themeChoice.set(choice))}
                >
                    <Block
                        height={64}
                        flexDirection="row"
                        borderRadius="m"
                        borderWidth={2}
                        borderColor={choice === chosen ? 'accent' : 'hairline'}
                        overflow="hidden"
                    >
                        <PaperSample theme={choice === 'system' ? 'light' : choice} />
                        {choice === 'system' && <PaperSample theme="dark" />}
                    </Block>
                    <Label
                        variant={choice === chosen ? 'detailStrong' : 'detail'}
                        textAlign="center"
                        maxFontSizeMultiplier={TEXT_GROWTH.bar}
                    >
                        {t(`settings.themes.${choice}`)}
                    </Label>
                </Tappable>
            ))}
        </Block>
    );
}
