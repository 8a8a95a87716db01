import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Block, Label, RowGroup, Tappable } from '@/components';
import { formatDuration, type StudyWeek } from '@/features/study';
import { t } from '@/i18n';
import type { Leader } from '@/services/database/time';
import { WeekChart } from './WeekChart';

function Figure({ label, seconds }: { label: string; seconds: number }): ReactNode {
    return (
        <Block accessible>
            <Label variant="detail">{label}</Label>
            <Label variant="heading">{formatDuration(seconds)}</Label>
        </Block>
    );
}

function LeaderTile({
    label,
    leader,
    onPress,
}: {
    label: string;
    leader: Leader;
    onPress(): void;
}): ReactNode {
    return (
        <Tappable
            flex={1}
            padding="m"
            borderRadius="l"
            backgroundColor="recessed"
            onPress={onPress}
        >
            <Label variant="detail">{label}</Label>
            <Label variant="strong" numberOfLines={2}>
                {leader.name}
            </Label>
            <Label variant="detail">{formatDuration(leader.seconds)}</Label>
        </Tappable>
    );
}

export function WeekSummary({ week }: { week: StudyWeek }): ReactNode {
    const navigation = useNavigation();
    const { topNotebook, topNote } = week;
    return (
        <Block gap="s">
            <RowGroup caption={t('home.week')}>
                <Block padding="m" gap="m">
                    <Block flexDirection="row" flexWrap="wrap" columnGap="xl" rowGap="s">
                        <Figure label={t('home.total')} seconds={week.seconds} />
                        <Figure label={t('home.average')} seconds={week.averageSeconds} />
                    </Block>
                    <WeekChart days={week.days} />
                </Block>
            </RowGroup>
            {topNotebook && topNote && (
                <Block flexDirection="row" gap="s">
                    <LeaderTile
                        label={t('home.topNotebook')}
                        leader={topNotebook}
                        onPress={() =>
                            navigation.navigate('Contents', {
                                notebookId: topNotebook.id,
                                sectionId: null,
                            })
                        }
                    />
                    <LeaderTile
                        label={t('home.topNote')}
                        leader={topNote}
                        onPress={() => navigation.navigate('Editor', { noteId: topNote.id })}
                    />
                </Block>
            )}
        </Block>
    );
}
