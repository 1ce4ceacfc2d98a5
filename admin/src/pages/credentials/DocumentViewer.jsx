import { ChevronLeft, ChevronRight, Maximize2, RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { Suspense, useEffect, useRef, useState } from 'react';
import IconButton from '../../components/IconButton';
import { createLazyComponent } from '../../utils/createLazyComponent';
import DocumentSkeleton from './DocumentSkeleton';
import ImagePage from './ImagePage';

const PdfPage = createLazyComponent(() => import('./PdfPage'));

// At 100% zoom, the page takes this fraction of the viewer's width.
const FITTED_WIDTH_FRACTION = 0.8;
const ZOOM_LEVELS = [0.5, 0.75, 1, 1.5, 2, 3, 4];

export default function DocumentViewer({ file, isPdf, label }) {
  const viewerRef = useRef(null);
  const [zoomIndex, setZoomIndex] = useState(ZOOM_LEVELS.indexOf(1));
  const [rotation, setRotation] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(1);
  const [viewerWidth, setViewerWidth] = useState(0);
  const pageProps = { file, rotation, width: viewerWidth * FITTED_WIDTH_FRACTION * ZOOM_LEVELS[zoomIndex] };

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setViewerWidth(entry.contentRect.width));
    observer.observe(viewerRef.current);
    return () => observer.disconnect();
  }, []);

  function toggleFullScreen() {
    return document.fullscreenElement ? document.exitFullscreen() : viewerRef.current.requestFullscreen();
  }

  return (
    <div ref={viewerRef} className="relative min-h-0 flex-1 bg-surface-muted">
      <figure
        aria-label={label}
        tabIndex={0}
        className="grid h-full place-items-center-safe overflow-auto px-4 pt-6 pb-24 -outline-offset-2"
      >
        <Suspense fallback={<DocumentSkeleton />}>
          {isPdf ? (
            <PdfPage {...pageProps} pageNumber={pageNumber} onPageCount={setPageCount} />
          ) : (
            <ImagePage {...pageProps} />
          )}
        </Suspense>
      </figure>
      <div className="absolute bottom-6 left-1/2 flex -translate-x-1/2 items-center rounded-full bg-surface px-1.5 py-0.5 text-meta whitespace-nowrap shadow-floating">
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          disabled={zoomIndex === 0}
          onClick={() => setZoomIndex(zoomIndex - 1)}
        />
        <span className="w-10 text-center font-medium">{ZOOM_LEVELS[zoomIndex] * 100}%</span>
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          disabled={zoomIndex === ZOOM_LEVELS.length - 1}
          onClick={() => setZoomIndex(zoomIndex + 1)}
        />
        <IconButton icon={RotateCw} label="Rotate" onClick={() => setRotation((rotation + 90) % 360)} />
        <IconButton icon={Maximize2} label="Full screen" onClick={toggleFullScreen} />
        <span className="ml-1 border-l border-border px-3 text-secondary">
          Page {pageNumber} of {pageCount}
        </span>
        {pageCount > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous page"
              disabled={pageNumber === 1}
              onClick={() => setPageNumber(pageNumber - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next page"
              disabled={pageNumber === pageCount}
              onClick={() => setPageNumber(pageNumber + 1)}
            />
          </>
        )}
      </div>
    </div>
  );
}
