import { useEffect, type ReactNode } from 'react';
import { EngineView, keepPdfTextsIndexed } from '@/services/pdf';
import { OriginalViewer } from './OriginalViewer';

/** What PDFs need above the navigator, so that it outlives every screen. */
export function PdfHost(): ReactNode {
    useEffect(() => keepPdfTextsIndexed(), []);
    return (
        <>
            <EngineView />
            <OriginalViewer />
        </>
    );
}
