import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { ActionButton, Block, Chip, IconButton, Label, reportIfUnsaved } from '@/components';
import { t } from '@/i18n';
import {
    endBlock,
    FOCUS_MINUTES,
    focusMinutes,
    pauseBlock,
    resumeBlock,
    startBlock,
    type FocusBlock,
} from '../stores/focusBlock';

const USUAL_MINUTES = [15, 25, 50, 90];

const inMinutes = (minutes: number): string => t('study.minutes', { minutes });
const choose = (minutes: number): void => void reportIfUnsaved(focusMinutes.set(minutes));

export function NewBlockControls({ minutes }: { minutes: number }): ReactNode {
    const { least, most, step } = FOCUS_MINUTES;
    return (
        <Block gap="m">
            <Block flexDirection="row" alignItems="center" justifyContent="center" gap="m">
                <IconButton
                    icon={Minus}
                    label={t('study.focus.shorter')}
                    backgroundColor="recessed"
                    disabled={minutes <= least}
                    onPress={() => choose(minutes - step)}
                />
                <Block alignItems="center" flexShrink={1} minWidth={120}>
                    <Label variant="small">{t('study.focus.length')}</Label>
                    <Label variant="title" aria-live="polite">
                        {inMinutes(minutes)}
                    </Label>
                </Block>
                <IconButton
                    icon={Plus}
                    label={t('study.focus.longer')}
                    backgroundColor="recessed"
                    disabled={minutes >= most}
                    onPress={() => choose(minutes + step)}
                />
            </Block>
            <Block flexDirection="row" flexWrap="wrap" justifyContent="center" columnGap="s">
                {USUAL_MINUTES.map((usual) => (
                    <Chip
                        key={usual}
                        label={inMinutes(usual)}
                        selected={usual === minutes}
                        onPress={() => choose(usual)}
                    />
                ))}
            </Block>
            <ActionButton
                icon={Play}
                label={t('study.focus.start')}
                onPress={() => reportIfUnsaved(startBlock(minutes))}
            />
        </Block>
    );
}

export function BlockControls({ block }: { block: FocusBlock }): ReactNode {
    const paused = block.runningSince === null;
    return (
        <Block gap="m">
            <Block flexDirection="row" gap="s">
                <ActionButton
                    flex={1}
                    icon={paused ? Play : Pause}
                    label={t(paused ? 'study.focus.resume' : 'study.focus.pause')}
                    onPress={() => reportIfUnsaved(paused ? resumeBlock(block) : pauseBlock(block))}
                />
                <ActionButton
                    flex={1}
                    kind="secondary"
                    icon={Square}
                    label={t('study.focus.stop')}
                    onPress={() => reportIfUnsaved(endBlock(block))}
                />
            </Block>
            <Label variant="detail" textAlign="center">
                {t('study.focus.keepsRunning')}
            </Label>
        </Block>
    );
}
