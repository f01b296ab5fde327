import { printAsync, printToFileAsync } from 'expo-print';
import { documents } from '../documents';
import { printer } from './printer';

const mockMove = jest.fn();
jest.mock('expo-print', () => ({
    printAsync: jest.fn(async () => undefined),
    printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/made.pdf' })),
}));
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({ move: (to) => mockMove(uri, to) })),
}));
jest.mock('../files', () => ({ fileToWrite: (path) => `file:///app/${path}` }));
jest.mock('../documents', () => ({ documents: { share: jest.fn() } }));

test('prints on A4, not US Letter, whatever the system’s text size', async () => {
    await printer.print('<p>');
    expect(printToFileAsync).toHaveBeenCalledWith(
        expect.objectContaining({ html: '<p>', width: 595, height: 842, textZoom: 100 })
    );
    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/made.pdf' });
});

test('closing the print dialog is no failure, but a failed job is', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printer.print('<p>')).resolves.toBeUndefined();
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
    await expect(printer.print('<p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('shares the PDF under the name that it is given', async () => {
    await printer.sharePdf('<p>', 'outbox/登山届.pdf');
    expect(mockMove).toHaveBeenCalledWith(
        'file:///cache/made.pdf',
        'file:///app/outbox/登山届.pdf'
    );
    expect(documents.share).toHaveBeenCalledWith('outbox/登山届.pdf', 'application/pdf');
});
