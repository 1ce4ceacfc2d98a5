import { FileX } from 'lucide-react';
import { useState } from 'react';
import { Document, Page, pdfjs } from 'react-pdf';
import EmptyState from '../../components/EmptyState';

pdfjs.GlobalWorkerOptions.workerSrc = new URL('pdfjs-dist/build/pdf.worker.min.mjs', import.meta.url).href;

const ASSETS_URL = `${import.meta.env.BASE_URL}pdfjs`;
const PDF_OPTIONS = {
  cMapUrl: `${ASSETS_URL}/cmaps/`,
  standardFontDataUrl: `${ASSETS_URL}/standard_fonts/`,
  wasmUrl: `${ASSETS_URL}/wasm/`,
  isEvalSupported: false,
};

export default function PdfPage({ file, width, rotation, pageNumber, onPageCount }) {
  // `rotate` replaces the rotation that a scanner stored in the page, so the two are added.
  const [storedRotation, setStoredRotation] = useState(0);
  return (
    <Document
      file={file}
      options={PDF_OPTIONS}
      onLoadSuccess={({ numPages }) => onPageCount(numPages)}
      error={
        <EmptyState
          icon={FileX}
          title="This PDF does not open"
          message="Reject it and ask for a photo instead."
        />
      }
    >
      <Page
        pageNumber={pageNumber}
        width={width}
        rotate={(storedRotation + rotation) % 360}
        onLoadSuccess={(page) => setStoredRotation(page.rotate)}
        renderTextLayer={false}
        renderAnnotationLayer={false}
        className="shadow-card"
      />
    </Document>
  );
}
