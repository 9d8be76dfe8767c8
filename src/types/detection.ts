export interface DetectionJobs {}
