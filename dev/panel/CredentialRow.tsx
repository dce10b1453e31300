interface CredentialRowProps {
  label: string;
  value: string;
}

/** A click copies the value. */
export function CredentialRow({ label, value }: CredentialRowProps) {
  return (
    <div className="panel-row">
      <span className="panel-label">{label}</span>
      <button
        className="panel-value"
        title="Copy"
        onClick={() => void navigator.clipboard.writeText(value)}
      >
        {value}
      </button>
    </div>
  );
}
