// A bare host component, so that a test can read its props and call its handlers.
export default 'Pdf';
