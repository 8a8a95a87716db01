import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactNode } from 'react';
import { BarDivider, BarToggle, Block, Chip, reportIfUnsaved, SizeButtons } from '@/components';
import { t } from '@/i18n';
import { ERASER_MODES, ERASER_SIZES, type EraserSettings } from '@/page/tools/eraser';
import { eraserSettings } from '../stores/stylusSettings';

const RING_WIDTHS = { small: 10, medium: 18, large: 28 } as const;

export function EraserOptions(): ReactNode {
    const settings = eraserSettings.useValue();
    const change = (patch: Partial<EraserSettings>): Promise<boolean> =>
        reportIfUnsaved(eraserSettings.set({ ...settings, ...patch }));

    return (
        <Block flexDirection="row" alignItems="center" gap="xs">
            <SizeButtons
                sizes={ERASER_SIZES}
                value={settings.size}
                onChange={(size) => change({ size })}
                labelOf={(size) => t(`stylus.eraser.size.${size}`)}
                sampleOf={(size) => (
                    <Block
                        width={RING_WIDTHS[size]}
                        height={RING_WIDTHS[size]}
                        borderRadius="pill"
                        borderWidth={1.5}
                        borderColor="text"
                    />
                )}
            />
            <BarDivider />
            {ERASER_MODES.map((mode) => (
                <Chip
                    key={mode}
                    label={t(`stylus.eraser.mode.${mode}`)}
                    selected={mode === settings.mode}
                    onPress={() => change({ mode })}
                />
            ))}
            <BarDivider />
            <BarToggle
                icon={Highlighter}
                label={t('stylus.eraser.highlightsOnly')}
                selected={settings.highlightsOnly}
                onPress={() => change({ highlightsOnly: !settings.highlightsOnly })}
            />
        </Block>
    );
}
