import { useSearchParams } from 'react-router-dom';

/** State kept in the URL, so that it survives a reload and can be linked to. */
export function useSearchParam(name: string) {
  const [params, setParams] = useSearchParams();

  function setValue(value: string | null): void {
    const nextParams = new URLSearchParams(params);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setParams(nextParams);
  }

  return [params.get(name) || undefined, setValue] as const;
}
