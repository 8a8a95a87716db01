import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ActionButton, Block, Label, Notice, ProgressBar, Spinner } from '@/components';
import { t } from '@/i18n';
import type { ImportRun } from '../stores/importRun';
import { ImportForm } from './ImportForm';

/** The same for the spinner and the bar, so that Cancel stays under the finger. */
const PROGRESS_HEIGHT = 84;

export function ImportSheet({ run, close }: { run: ImportRun; close(): void }): ReactNode {
    const state = useStore(run.state);
    if ('pdf' in state) {
        return (
            <ImportForm
                pdf={state.pdf}
                saving={state.step === 'saving'}
                unsaved={state.step === 'unsaved'}
                onImport={async (range) => {
                    if (await run.confirm(range)) close();
                }}
            />
        );
    }

    const fileName = (
        <Label variant="strong" textAlign="center" numberOfLines={2}>
            {run.fileName}
        </Label>
    );
    if (state.step === 'refused') {
        return (
            <Block role="alert">
                <Notice icon={FileX} title={t('pdf.cannotOpen')} message={state.cause} />
                {fileName}
            </Block>
        );
    }
    const doing = t(`pdf.${state.step}`);
    return (
        <>
            <Block height={PROGRESS_HEIGHT} justifyContent="center">
                {state.fraction === null ? (
                    <Spinner />
                ) : (
                    <ProgressBar label={doing} fraction={state.fraction} />
                )}
            </Block>
            {fileName}
            <Label color="quiet" textAlign="center" aria-live="polite" marginBottom="m">
                {doing}
            </Label>
            <ActionButton kind="secondary" label={t('common.cancel')} onPress={close} />
        </>
    );
}
