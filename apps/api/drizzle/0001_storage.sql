-- Statistics hold samples of a column, and no sample of a note may outlive its erasure.
ALTER TABLE "records" ALTER COLUMN "body" SET STATISTICS 0;--> statement-breakpoint
-- Photographs are compressed already, so trying again only costs time.
ALTER TABLE "image_chunks" ALTER COLUMN "bytes" SET STORAGE EXTERNAL;--> statement-breakpoint
-- Every request counts here, and a count is not worth waiting for the disk.
ALTER TABLE "rate_counts" SET UNLOGGED;
