import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_ADDRESS_LENGTH } from '../../../core/limits.js';
import { cleanText } from '../../../core/text.js';
import { lookUpAddress } from '../../store/locationThunks.js';

/**
 * The address field's `text` and the `result` for that text: `{}`, `{ isPending }`, or the answer
 * of `lookUpAddress`. The text leaves the phone only on `lookUp`.
 */
export function useAddressLookup() {
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const [result, setResult] = useState({});
  const requestCount = useRef(0);

  function showResult(nextText, nextResult) {
    requestCount.current += 1;
    setText(nextText);
    setResult(nextResult);
  }

  async function lookUp(address) {
    const cleanAddress = cleanText(address);
    if (cleanAddress.length > MAX_ADDRESS_LENGTH) {
      showResult(address, { errorCode: 'tooLong' });
    } else if (cleanAddress !== '') {
      showResult(address, { isPending: true });
      const requestNumber = requestCount.current;
      const answer = await dispatch(lookUpAddress(cleanAddress));
      if (requestNumber === requestCount.current) {
        setResult(answer);
      }
    }
  }

  return {
    text,
    result,
    lookUp,
    changeText: (nextText) => showResult(nextText, {}),
    chooseMatch: (match, label) => showResult(label, { match }),
  };
}
