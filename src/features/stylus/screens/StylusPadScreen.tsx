import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActionButton, Block, Label, StackFrame, useBottomClearance } from '@/components';
import { PointerSurface } from '@/components/PointerSurface';
import { t } from '@/i18n';
import { PadReadout } from '../components/PadReadout';
import { PadTrails } from '../components/PadTrails';
import { useStylusPad } from '../hooks/useStylusPad';
import { LONGEST_TRACE } from '../utils/TraceRecorder';

function captionOf(recorded: number): string {
    if (recorded === 0) return t('stylus.pad.hint');
    if (recorded === LONGEST_TRACE) return t('stylus.pad.full');
    return t('stylus.pad.recorded', { count: recorded });
}

export function StylusPadScreen(): ReactNode {
    const { reading, onSamples, clear, share } = useStylusPad();
    const paddingBottom = useBottomClearance();
    const isEmpty = reading.recorded === 0;

    return (
        <StackFrame title={t('stylus.pad.title')} scroll={false}>
            <Block flex={1} gap="sm" paddingHorizontal="m" paddingTop="s" style={{ paddingBottom }}>
                <PadReadout reading={reading} />
                <Block
                    flex={1}
                    overflow="hidden"
                    borderRadius="l"
                    borderWidth={1}
                    borderColor="hairline"
                    backgroundColor="card"
                >
                    <PointerSurface testID="stylus-pad" style={{ flex: 1 }} onSamples={onSamples}>
                        <PadTrails trails={reading.trails} />
                        <Label variant="detail" textAlign="center" padding="m">
                            {captionOf(reading.recorded)}
                        </Label>
                    </PointerSurface>
                </Block>
                <Block flexDirection="row" gap="s">
                    <ActionButton
                        flex={1}
                        kind="secondary"
                        label={t('stylus.pad.clear')}
                        disabled={isEmpty}
                        onPress={clear}
                    />
                    <ActionButton
                        flex={1}
                        icon={Share}
                        label={t('stylus.pad.share')}
                        disabled={isEmpty}
                        onPress={share}
                    />
                </Block>
            </Block>
        </StackFrame>
    );
}
