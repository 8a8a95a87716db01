import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import FilePen from 'lucide-react-native/icons/file-pen';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { Block, Loaded, Notice, TabFrame, useHasTwoColumns, useStored } from '@/components';
import { startNewNotebook } from '@/features/library';
import { FocusButton, loadWeek, useToday, type StudyWeek } from '@/features/study';
import { t } from '@/i18n';
import { readShortcuts, type Shortcuts } from '@/services/database/shortcuts';
import { Favourites } from '../components/Favourites';
import { RecentNotes } from '../components/RecentNotes';
import { StreakPill } from '../components/StreakPill';
import { WeekSummary } from '../components/WeekSummary';

export function HomeTab(): ReactNode {
    const today = useToday();
    const query = useStored(
        ['home', today],
        () => Promise.all([readShortcuts(), loadWeek(new Date(today))]),
        { keepPrevious: true },
    );
    const streak = query.data?.[1].streak;
    return (
        <TabFrame
            title={t('home.title')}
            subtitle={format(today, 'EEEE d MMMM')}
            trailing={streak !== undefined && <StreakPill days={streak} />}
        >
            <Loaded query={query}>
                {([shortcuts, week]) => <Columns shortcuts={shortcuts} week={week} />}
            </Loaded>
        </TabFrame>
    );
}

function Columns({ shortcuts, week }: { shortcuts: Shortcuts; week: StudyWeek }): ReactNode {
    const hasTwoColumns = useHasTwoColumns();
    const lead = <Lead {...shortcuts} />;
    const favourites = shortcuts.hasNotebooks && <Favourites {...shortcuts.favourites} />;
    const study = (
        <Block gap="l">
            <FocusButton />
            <WeekSummary week={week} />
        </Block>
    );
    if (!hasTwoColumns) {
        return (
            <>
                {lead}
                {study}
                {favourites}
            </>
        );
    }
    return (
        <Block flexDirection="row" gap="l">
            <Block flex={3} gap="l">
                {lead}
                {favourites}
            </Block>
            <Block flex={2}>{study}</Block>
        </Block>
    );
}

/** The notes to go back to, or the next step towards having one. */
function Lead({ hasNotebooks, recent: [last, ...earlier] }: Shortcuts): ReactNode {
    const navigation = useNavigation();
    const toLibrary = (): void => navigation.navigate('Tabs', { screen: 'Library' });
    if (last) return <RecentNotes last={last} earlier={earlier} />;
    if (hasNotebooks) {
        return (
            <Notice
                icon={FilePen}
                title={t('home.noNotes')}
                message={t('home.noNotesHint')}
                action={{ label: t('home.toLibrary'), onPress: toLibrary }}
            />
        );
    }
    const createNotebook = async (): Promise<void> => {
        if (await startNewNotebook()) toLibrary();
    };
    return (
        <Notice
            icon={NotebookPen}
            title={t('home.welcome')}
            message={t('home.welcomeHint')}
            action={{ label: t('home.firstNotebook'), onPress: createNotebook }}
        />
    );
}
