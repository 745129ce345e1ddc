-- Photographs are compressed already, so trying again only costs time.
ALTER TABLE "image_chunks" ALTER COLUMN "bytes" SET STORAGE EXTERNAL;--> statement-breakpoint
-- Every request counts here, and a count is not worth waiting for the disk.
ALTER TABLE "rate_counts" SET UNLOGGED;
