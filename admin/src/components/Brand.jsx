export default function Brand() {
  return (
    <div className="flex items-center gap-1">
      <img src={`${import.meta.env.BASE_URL}logo.svg`} alt="" className="size-12" />
      <div>
        <p className="text-xl/6 font-bold tracking-tight text-on-navy">Fairlead</p>
        <p className="text-xs font-medium text-accent">Staff admin</p>
      </div>
    </div>
  );
}
