import { useState, type ReactNode } from 'react';
import { ActionButton, Block, Field, Label } from '@/components';
import { ensureAllowed, FREE_PDF_PAGES, useAllows } from '@/features/pro';
import { t } from '@/i18n';
import type { ExaminedPdf } from '@/services/pdf';
import {
    firstPagesOf,
    lengthOf,
    readRange,
    type PageRange,
    type RangeText,
} from '../utils/pageRange';
import { OriginalPage } from './OriginalPage';

const PREVIEW_HEIGHT = 220;

interface ImportFormProps {
    pdf: ExaminedPdf;
    saving: boolean;
    unsaved: boolean;
    onImport(range: PageRange): void;
}

export function ImportForm({ pdf, saving, unsaved, onImport }: ImportFormProps): ReactNode {
    const [text, setText] = useState<RangeText>({ from: '1', to: String(pdf.pageCount) });
    const { range, errors } = readRange(text, pdf.pageCount);
    const pageField = (end: keyof PageRange): ReactNode => (
        <Block flex={1}>
            <Field
                label={t(`pdf.${end}Page`)}
                value={text[end]}
                error={errors[end]}
                inputMode="numeric"
                selectTextOnFocus
                onChangeText={(typed) => setText({ ...text, [end]: typed })}
            />
        </Block>
    );

    return (
        <Block gap="m">
            <Block height={PREVIEW_HEIGHT} padding="sm" borderRadius="l" backgroundColor="recessed">
                <OriginalPage
                    filePath={pdf.filePath}
                    pageNumber={errors.from ? 1 : Number(text.from)}
                />
            </Block>
            <Block>
                <Label variant="strong" textAlign="center" numberOfLines={2}>
                    {pdf.fileName}
                </Label>
                <Label variant="detail" textAlign="center">
                    {t('pdf.pageCount', { count: pdf.pageCount })}
                </Label>
            </Block>
            {pdf.pageCount > 1 && (
                <Block flexDirection="row" gap="m">
                    {pageField('from')}
                    {pageField('to')}
                </Block>
            )}
            {unsaved && (
                <Label variant="detail" color="danger" role="alert" textAlign="center">
                    {t('common.notSaved')}
                </Label>
            )}
            <ImportButtons range={range} saving={saving} onImport={onImport} />
        </Block>
    );
}

type ImportButtonsProps = Pick<ImportFormProps, 'saving' | 'onImport'> & {
    range: PageRange | null;
};

function ImportButtons({ range, saving, onImport }: ImportButtonsProps): ReactNode {
    const allows = useAllows();
    const need = { kind: 'pdfPages', count: range ? lengthOf(range) : 0 } as const;
    if (!range || allows(need)) {
        return (
            <ActionButton
                label={t('pdf.import')}
                busy={saving}
                disabled={!range}
                onPress={() => range && onImport(range)}
            />
        );
    }
    return (
        <Block gap="s">
            <Label variant="detail" textAlign="center">
                {t('pdf.freeLimit', { count: FREE_PDF_PAGES })}
            </Label>
            <ActionButton
                label={t('pdf.importFirst', { count: FREE_PDF_PAGES })}
                busy={saving}
                onPress={() => onImport(firstPagesOf(range, FREE_PDF_PAGES))}
            />
            <ActionButton
                kind="secondary"
                label={t('pdf.upgrade')}
                disabled={saving}
                onPress={async () => {
                    if (await ensureAllowed(need)) onImport(range);
                }}
            />
        </Block>
    );
}
