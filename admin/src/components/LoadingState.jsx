const ROW_COUNT = 5;

export default function LoadingState() {
  return (
    <div role="status" aria-label="Loading" className="w-full space-y-6 p-4 motion-safe:animate-pulse">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <div key={index} className="flex items-center gap-3">
          <div className="size-10 rounded-full bg-border" />
          <div className="flex-1 space-y-2">
            <div className="h-3 w-1/2 rounded-full bg-border" />
            <div className="h-3 w-1/3 rounded-full bg-border" />
          </div>
        </div>
      ))}
    </div>
  );
}
