-- Tables inherit these defaults. utf8mb4 stores emoji, and the binary collation compares addresses, codes and hashes exactly.
ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_bin;
