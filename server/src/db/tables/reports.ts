export interface ReportTables {
  changeCounters: { orgId: string; changeNo: number };
}
