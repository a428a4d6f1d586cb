export interface AmenTables {
  amen: { account_id: string; ref: string };
}
