import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Block, Label, Tappable, TextGrowth } from '@/components';
import { svgPath } from '@/components/svgPath';
import { ensureAllowed, useAllows } from '@/features/pro';
import { t } from '@/i18n';
import { PAPER_STYLES, type PaperStyle } from '@/page/model/page';
import { rulingOf } from '@/page/model/ruling';
import { TEXT_GROWTH, useColours, useThemeName } from '@/theme';
import { PAGE_PALETTES } from '@/theme/pagePalette';

/** A small page, in points, so that its ruling can be made out in a thumbnail. */
const SAMPLE = { width: 192, height: 264 };
const SCALE = 0.33;

function PaperSample({ style }: { style: PaperStyle }): ReactNode {
    const { paper } = PAGE_PALETTES[useThemeName()];
    const { quiet } = useColours();
    const { width, height } = SAMPLE;
    return (
        <Svg
            aria-hidden
            width={width * SCALE}
            height={height * SCALE}
            viewBox={`0 0 ${width} ${height}`}
            style={{ backgroundColor: paper }}
        >
            {rulingOf(style, SAMPLE).map(({ segments, thickness }) => (
                <Path
                    key={thickness}
                    d={svgPath(segments)}
                    stroke={quiet}
                    strokeOpacity={0.45}
                    strokeWidth={thickness * 2.2}
                    strokeLinecap="round"
                />
            ))}
        </Svg>
    );
}

interface PaperGridProps {
    value: PaperStyle | null;
    onChoose(style: PaperStyle): void;
}

/** Every paper style. One that needs Pro opens the Upgrade sheet first. */
export function PaperGrid({ value, onChoose }: PaperGridProps): ReactNode {
    const allows = useAllows();

    async function choose(style: PaperStyle): Promise<void> {
        if (await ensureAllowed({ kind: 'paper', style })) onChoose(style);
    }

    return (
        <TextGrowth value={TEXT_GROWTH.bar}>
            <Block flexDirection="row" flexWrap="wrap" rowGap="s">
                {PAPER_STYLES.map((style) => {
                    const isLocked = !allows({ kind: 'paper', style });
                    const selected = style === value;
                    return (
                        <Tappable
                            key={style}
                            label={t(`paper.styles.${style}`)}
                            accessibilityHint={isLocked ? t('pro.badge') : undefined}
                            selected={selected}
                            width={{ phone: '25%', tablet: '20%' }}
                            alignItems="center"
                            gap="xs"
                            onPress={() => choose(style)}
                        >
                            <Block
                                borderRadius="m"
                                borderWidth={2}
                                borderColor={selected ? 'accent' : 'hairline'}
                                overflow="hidden"
                            >
                                <PaperSample style={style} />
                                {isLocked && (
                                    <Block
                                        position="absolute"
                                        right={3}
                                        top={3}
                                        paddingHorizontal="xs"
                                        borderRadius="s"
                                        backgroundColor="accent"
                                    >
                                        <Label variant="small" color="onAccent">
                                            {t('pro.badge')}
                                        </Label>
                                    </Block>
                                )}
                            </Block>
                            <Label
                                variant="small"
                                color={selected ? 'text' : 'quiet'}
                                textAlign="center"
                            >
                                {t(`paper.styles.${style}`)}
                            </Label>
                        </Tappable>
                    );
                })}
            </Block>
        </TextGrowth>
    );
}
