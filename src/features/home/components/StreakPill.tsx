import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { Block, Glyph, Label } from '@/components';
import { t } from '@/i18n';

export function StreakPill({ days }: { days: number }): ReactNode {
    return (
        <Block
            flexDirection="row"
            alignItems="center"
            gap="xs"
            paddingHorizontal="sm"
            paddingVertical="s"
            borderRadius="pill"
            backgroundColor="recessed"
        >
            <Glyph icon={Flame} colour="accent" size={16} filled={days > 0} />
            <Label variant="detailStrong">
                {days > 0 ? t('home.streak', { count: days }) : t('home.noStreak')}
            </Label>
        </Block>
    );
}
