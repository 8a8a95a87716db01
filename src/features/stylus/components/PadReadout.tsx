import type { ReactNode } from 'react';
import { Block, Label } from '@/components';
import { t } from '@/i18n';
import type { PointerSample } from '@/page/input/pointer';
import { TEXT_GROWTH } from '@/theme';
import type { PadReading } from '../utils/TraceRecorder';

function Tile({ caption, value }: { caption: string; value: string | null }): ReactNode {
    const shown = value ?? t('stylus.pad.nothing');
    return (
        <Block
            accessible
            role="group"
            aria-label={`${caption}: ${shown}`}
            flexGrow={1}
            flexBasis={150}
            padding="sm"
            borderRadius="l"
            backgroundColor="recessed"
        >
            <Label variant="caption" numberOfLines={1} maxFontSizeMultiplier={TEXT_GROWTH.bar}>
                {caption}
            </Label>
            {/* One line always, so that the pad never shifts under the pen. */}
            <Label variant="title" numberOfLines={1} adjustsFontSizeToFit>
                {shown}
            </Label>
        </Block>
    );
}

function heldOn({ eraserEnd, sideButton }: PointerSample): string {
    if (eraserEnd) return t('stylus.pad.held.eraserEnd');
    return t(sideButton ? 'stylus.pad.held.sideButton' : 'stylus.pad.held.none');
}

export function PadReadout({ reading: { sample, action } }: { reading: PadReading }): ReactNode {
    return (
        <Block flexDirection="row" flexWrap="wrap" gap="s">
            <Tile
                caption={t('stylus.pad.type')}
                value={sample && t(`stylus.pad.kind.${sample.kind}`)}
            />
            <Tile caption={t('stylus.pad.pressure')} value={sample && sample.pressure.toFixed(2)} />
            <Tile caption={t('stylus.pad.buttons')} value={sample && heldOn(sample)} />
            <Tile
                caption={t('stylus.pad.outcome')}
                value={action && t(`stylus.pad.action.${action}`)}
            />
        </Block>
    );
}
