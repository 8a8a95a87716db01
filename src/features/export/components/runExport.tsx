import type { ReactNode } from 'react';
import { create } from 'zustand';
import {
    ActionButton,
    askToConfirm,
    Block,
    Label,
    openSheet,
    ProgressBar,
    showFailure,
} from '@/components';
import { t } from '@/i18n';
import type { ItemRef } from '@/services/database/place';
import { shareFile } from '@/services/share';
import { currentThemeName } from '@/theme';
import { PAGE_PALETTES } from '@/theme/pagePalette';
import {
    ExportRefusal,
    MIME_TYPES,
    type ExportFormat,
    type ExportProgress,
} from '../utils/formats';

const useProgress = create<ExportProgress>(() => ({ done: 0, total: 0 }));

function describe({ done, total }: ExportProgress): string {
    if (total === 0) return t('export.preparing');
    return done < total ? t('export.progress', { page: done + 1, total }) : t('export.finishing');
}

function ExportStatus({ onCancel }: { onCancel(): void }): ReactNode {
    const progress = useProgress();
    return (
        <Block gap="m">
            <ProgressBar
                label={t('export.working')}
                fraction={progress.done / (progress.total || 1)}
            />
            <Label color="quiet" textAlign="center">
                {describe(progress)}
            </Label>
            <ActionButton kind="secondary" label={t('common.cancel')} onPress={onCancel} />
        </Block>
    );
}

function askToLeaveOutDamage(titles: string[]): Promise<boolean> {
    return askToConfirm({
        title: t('export.damaged'),
        message: t('export.damagedDetail', { count: titles.length, title: titles[0]! }),
        action: t('export.exportRest'),
    });
}

/** Exports under a progress sheet, then offers the file. */
export async function runExport(item: ItemRef, format: ExportFormat): Promise<void> {
    const stop = new AbortController();
    useProgress.setState(useProgress.getInitialState());
    const close = openSheet({
        title: t('export.working'),
        dismissable: false,
        content: (cancel) => <ExportStatus onCancel={cancel} />,
        onClose: () => stop.abort(),
    });
    try {
        // Run only now, so that start-up doesn't pay for the PDF writer. `import()` would fetch it.
        const { exportItem }: typeof import('../utils/exportItem') = require('../utils/exportItem');
        const file = await exportItem({
            item,
            format,
            palette: PAGE_PALETTES[currentThemeName()],
            signal: stop.signal,
            onProgress: useProgress.setState,
            async onDamage(titles) {
                if (!stop.signal.aborted && !(await askToLeaveOutDamage(titles))) stop.abort();
            },
        });
        await shareFile(file, MIME_TYPES[format]);
    } catch (error) {
        if (stop.signal.aborted) return;
        showFailure(error instanceof ExportRefusal ? error.message : t('export.failed'));
    } finally {
        close();
    }
}
