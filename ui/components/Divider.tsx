import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { styled } from 'styled-components/native';

/** A one-point rule across its parent: horizontal in a column, vertical in a row. */
export const Divider = styled.View`
  align-self: stretch;
  min-width: 1px;
  min-height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

/** Puts a divider between each pair of children. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </>
  );
}
