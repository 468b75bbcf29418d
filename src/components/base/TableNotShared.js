import { Notice } from './Notice';

export const TableNotShared = () => (
  <Notice isError role="alert" headline="Could not share the table" detail="Nothing was sent. Try again." />
);
