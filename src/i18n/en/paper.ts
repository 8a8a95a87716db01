export default {
    title: 'Paper style',
    defaultPaper: 'Default paper',
    thisPage: 'This page',
    wholeNote: 'Whole note',
    pdfNote: 'PDF pages keep their print. This sets the note’s other pages, and new ones.',
    styles: {
        blank: 'Blank',
        ruled: 'Ruled',
        grid: 'Grid',
        dotted: 'Dotted',
        graph: 'Graph',
        cornell: 'Cornell',
        music: 'Music',
        isometric: 'Isometric',
        narrowRuled: 'Narrow ruled',
        hexagonal: 'Hexagonal',
    },
} as const;
