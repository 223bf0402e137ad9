import { useEffect, useState } from "react";

const DEBOUNCE_MS = 350;

/** `text` is the content of the search box. `queryText` follows it after a pause in typing, or at once on submit. */
export function useSearchText() {
  const [text, setText] = useState("");
  const [queryText, setQueryText] = useState("");

  useEffect(() => {
    const timeoutId = setTimeout(() => setQueryText(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  function submitText(submittedText) {
    setText(submittedText);
    setQueryText(submittedText.trim());
  }

  return { text, queryText, setText, submitText };
}
