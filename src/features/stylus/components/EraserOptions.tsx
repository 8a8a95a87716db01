import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactNode } from 'react';
import { Block, Chip, reportIfUnsaved, Tappable } from '@/components';
import { t } from '@/i18n';
import { ERASER_MODES, ERASER_SIZES, type EraserSettings } from '@/page/tools/eraser';
import { eraserSettings } from '../stores/stylusSettings';

const RING_WIDTHS = { small: 10, medium: 18, large: 28 } as const;

function Rule(): ReactNode {
    return <Block width={1} height={24} marginHorizontal="xs" backgroundColor="hairline" />;
}

export function EraserOptions(): ReactNode {
    const settings = eraserSettings.useValue();
    const change = (patch: Partial<EraserSettings>): Promise<boolean> =>
        reportIfUnsaved(eraserSettings.set({ ...settings, ...patch }));

    return (
        <Block flexDirection="row" alignItems="center" gap="xs">
            {ERASER_SIZES.map((size) => (
                <Tappable
                    key={size}
                    label={t(`stylus.eraser.size.${size}`)}
                    selected={size === settings.size}
                    alignItems="center"
                    justifyContent="center"
                    borderRadius="l"
                    backgroundColor={size === settings.size ? 'recessed' : 'clear'}
                    onPress={() => change({ size })}
                >
                    <Block
                        width={RING_WIDTHS[size]}
                        height={RING_WIDTHS[size]}
                        borderRadius="pill"
                        borderWidth={1.5}
                        borderColor="accent"
                        backgroundColor={size === settings.size ? 'accent' : 'clear'}
                    />
                </Tappable>
            ))}
            <Rule />
            {ERASER_MODES.map((mode) => (
                <Chip
                    key={mode}
                    label={t(`stylus.eraser.mode.${mode}`)}
                    selected={mode === settings.mode}
                    onPress={() => change({ mode })}
                />
            ))}
            <Rule />
            <Chip
                icon={Highlighter}
                label={t('stylus.eraser.highlightsOnly')}
                selected={settings.highlightsOnly}
                onPress={() => change({ highlightsOnly: !settings.highlightsOnly })}
            />
        </Block>
    );
}
