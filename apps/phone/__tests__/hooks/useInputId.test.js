import { renderHook } from '@testing-library/react-native';
import useInputId from '../../src/hooks/useInputId';

describe('useInputId', () => {
  it('should keep the id of an unchanged input across renders', () => {
    const { result, rerender } = renderHook(useInputId);
    const { id } = result.current({ reason: 'Rude 😠' });

    rerender();

    expect(result.current({ reason: 'Rude 😠' }).id).toBe(id);
  });

  it('should give an edited input a new id', () => {
    const { current: addId } = renderHook(useInputId).result;

    expect(addId({ reason: 'Rude' }).id).not.toBe(addId({ reason: 'Very rude' }).id);
  });
});
