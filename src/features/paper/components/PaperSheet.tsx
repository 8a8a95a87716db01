import { useState, type ReactNode } from 'react';
import { Block, Chip, Label, openSheet } from '@/components';
import { t } from '@/i18n';
import { changed } from '@/page/model/edit';
import type { NoteDocument } from '@/page/model/NoteDocument';
import type { Page, PaperStyle } from '@/page/model/page';
import { PaperGrid } from './PaperGrid';

const SCOPES = ['thisPage', 'wholeNote'] as const;

interface PaperSheetProps {
    document: NoteDocument;
    page: Page;
    close(): void;
}

function PaperSheet({ document, page, close }: PaperSheetProps): ReactNode {
    const [scope, setScope] = useState<(typeof SCOPES)[number]>(
        page.pdfPageRef ? 'wholeNote' : 'thisPage',
    );
    const pages = document.pages.filter(({ id }) => scope === 'wholeNote' || id === page.id);
    const [first, ...rest] = pages.map(({ paperStyle }) => paperStyle);

    function choose(paperStyle: PaperStyle): void {
        close();
        const others = pages.filter((each) => each.paperStyle !== paperStyle);
        document.commit(others.map((each) => changed('page', each, { paperStyle })));
    }

    return (
        <Block gap="m">
            {page.pdfPageRef ? (
                <Label variant="detail" textAlign="center">
                    {t('paper.pdfNote')}
                </Label>
            ) : (
                <Block flexDirection="row" flexWrap="wrap" justifyContent="center" columnGap="s">
                    {SCOPES.map((each) => (
                        <Chip
                            key={each}
                            label={t(`paper.${each}`)}
                            selected={each === scope}
                            onPress={() => setScope(each)}
                        />
                    ))}
                </Block>
            )}
            <PaperGrid
                value={rest.every((style) => style === first) ? first! : null}
                onChoose={choose}
            />
        </Block>
    );
}

export function openPaperSheet(document: NoteDocument, page: Page): void {
    openSheet({
        title: t('paper.title'),
        content: (close) => <PaperSheet document={document} page={page} close={close} />,
    });
}
