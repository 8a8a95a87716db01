import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { openSheet, reportIfUnsaved, ValueRow } from '@/components';
import { useAllows } from '@/features/pro';
import { t } from '@/i18n';
import { defaultPaper, usablePaper } from '../utils/defaultPaper';
import { PaperGrid } from './PaperGrid';

export function DefaultPaperRow(): ReactNode {
    const style = usablePaper(defaultPaper.useValue(), useAllows());
    const title = t('paper.defaultPaper');
    const choose = (): void => {
        openSheet({
            title,
            content: (close) => (
                <PaperGrid
                    value={style}
                    onChoose={(chosen) => {
                        close();
                        void reportIfUnsaved(defaultPaper.set(chosen));
                    }}
                />
            ),
        });
    };
    return (
        <ValueRow
            icon={FileText}
            label={title}
            value={t(`paper.styles.${style}`)}
            onPress={choose}
        />
    );
}
