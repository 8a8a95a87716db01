export const PDF_TABLES = `
CREATE TABLE imported_pdfs (
    id TEXT PRIMARY KEY NOT NULL,
    file_name TEXT NOT NULL,
    page_count INTEGER NOT NULL,
    file_path TEXT NOT NULL
);

CREATE TABLE pdf_texts (
    pdf_id TEXT NOT NULL REFERENCES imported_pdfs ON DELETE CASCADE,
    pdf_page INTEGER NOT NULL,
    text TEXT NOT NULL,
    folded TEXT NOT NULL,
    PRIMARY KEY (pdf_id, pdf_page)
);`;
