import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { askToConfirm, showFailure } from '@/components';
import { t } from '@/i18n';
import type { Selection } from '@/services/database/dump';
import { pickDocument } from '@/services/files';
import { askForPlan } from '../components/PlanSheet';
import { createBackup } from '../utils/createBackup';
import { CancelledError, Job, type Progress, type Shortage } from '../utils/Job';
import { createdOutcome, failedOutcome, restoredOutcome, type Outcome } from '../utils/outcome';
import { restoreBackup } from '../utils/restoreBackup';
import { sizeText } from '../utils/wording';

interface BackupJobs {
    readonly isBusy: boolean;
    /** Null while nothing runs, or while a job waits for an answer. */
    readonly progress: Progress | null;
    readonly outcome: Outcome | null;
    create(selection: Selection): Promise<void>;
    restore(): Promise<void>;
    cancel(): void;
}

function askToGoOn({ neededBytes, freeBytes }: Shortage): Promise<boolean> {
    return askToConfirm({
        title: t('backup.lowSpace'),
        message: t('backup.lowSpaceDetail', {
            needed: sizeText(neededBytes),
            free: sizeText(freeBytes),
        }),
        action: t('backup.tryAnyway'),
    });
}

/** Runs one backup or restore at a time, and keeps the user on the screen until it ends. */
export function useBackupJobs(): BackupJobs {
    const running = useRef<Job | null>(null);
    const [isBusy, setBusy] = useState(false);
    const [progress, setProgress] = useState<Progress | null>(null);
    const [outcome, setOutcome] = useState<Outcome | null>(null);

    usePreventRemove(isBusy, () => showFailure(t('backup.stillWorking')));

    function asking<Question, Answer>(ask: (question: Question) => Answer): typeof ask {
        return (question) => {
            setProgress(null);
            return ask(question);
        };
    }

    function finish(ending: Outcome): void {
        setOutcome(ending);
        AccessibilityInfo.announceForAccessibility(ending.title);
    }

    async function run(failureTitle: string, work: (job: Job) => Promise<Outcome>): Promise<void> {
        if (running.current) return;
        running.current = new Job({ onProgress: setProgress, onShortage: asking(askToGoOn) });
        setBusy(true);
        setOutcome(null);
        try {
            finish(await work(running.current));
        } catch (error) {
            if (!(error instanceof CancelledError)) finish(failedOutcome(error, failureTitle));
        }
        running.current = null;
        setBusy(false);
        setProgress(null);
    }

    async function restore(): Promise<void> {
        // Phones know no type for the app's own extension.
        const picked = await pickDocument('*/*').catch((error: unknown) =>
            finish(failedOutcome(error, t('backup.notRestored'))),
        );
        if (!picked) return;
        await run(t('backup.notRestored'), (job) =>
            restoreBackup(picked, job, asking(askForPlan)).then(restoredOutcome),
        );
    }

    return {
        isBusy,
        progress,
        outcome,
        create: (selection) =>
            run(t('backup.notCreated'), (job) => createBackup(selection, job).then(createdOutcome)),
        restore,
        cancel: () => running.current?.cancel(),
    };
}
